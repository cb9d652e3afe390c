import { AFTER_THE_LAST_TRAIN } from './compositions/afterTheLastTrain';
import { ANOTHER_MILE_OF_SKY } from './compositions/anotherMileOfSky';
import { BALCONY_WEATHER } from './compositions/balconyWeather';
import { CALL_ME_AFTER_NINE } from './compositions/callMeAfterNine';
import { LAST_FERRY_HOME } from './compositions/lastFerryHome';
import { ROOM_504 } from './compositions/room504';
import { STILL_WATER } from './compositions/stillWater';
import { TIDE_TABLES } from './compositions/tideTables';

export const DEMO_COMPOSITIONS = [
  AFTER_THE_LAST_TRAIN,
  ANOTHER_MILE_OF_SKY,
  BALCONY_WEATHER,
  CALL_ME_AFTER_NINE,
  LAST_FERRY_HOME,
  ROOM_504,
  STILL_WATER,
  TIDE_TABLES,
];
