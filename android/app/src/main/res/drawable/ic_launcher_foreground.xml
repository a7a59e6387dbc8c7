<!-- Written by dev/render-icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M27 60C29.5 60 29.5 55 32.5 55S35.5 60 38.5 60C43 60 43 49.5 49 49.5C52 49.5 52 54 55 54S58 49.5 61 49.5C64 49.5 65.5 51.5 68 51.5C71.5 51.5 71 45.5 74.5 45.5S78 50 81 50"
        android:strokeColor="#8E959C"
        android:strokeLineCap="round"
        android:strokeWidth="2.2" />
    <path
        android:pathData="M28 68H39Q43 68 43 64V44Q43 40 47 40H61Q65 40 65 44V55Q65 59 69 59H80"
        android:strokeColor="#2EE6F0"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
</vector>
