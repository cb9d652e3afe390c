export const CARRY_OVER_SLOT_LIMIT = 2;
export const CARRY_OVER_LIMIT_MESSAGE = `This service is already used on ${CARRY_OVER_SLOT_LIMIT} phones`;
