<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/assets/icon/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:pathData="M31,71 H77 M32,63.5 V39 M39.5,63.5 V35 M50.5,63.5 L46,39"
    android:strokeColor="@color/icon_foreground"
    android:strokeLineCap="round"
    android:strokeWidth="4.5" />
  <path
    android:fillColor="@color/icon_foreground"
    android:fillType="evenOdd"
    android:pathData="M66.5,41.5 a12.25,12.25 0 1 0 0,24.5 a12.25,12.25 0 1 0 0,-24.5 Z M66.5,49.25 a4.5,4.5 0 1 0 0,9 a4.5,4.5 0 1 0 0,-9 Z M66.5,52.5 a1.25,1.25 0 1 0 0,2.5 a1.25,1.25 0 1 0 0,-2.5 Z" />
</vector>
