<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg at 96 dp, on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group
        android:translateX="72"
        android:translateY="72">
        <path
            android:fillColor="#C7FF70"
            android:pathData="M20,0 h32 a20,20 0 0 1 20,20 v32 a20,20 0 0 1 -20,20 H20 a20,20 0 0 1 -20,-20 V20 a20,20 0 0 1 20,-20 z" />
        <path
            android:fillColor="#0B0A5C"
            android:pathData="M18,22 h29 l11,11 v13 a4,4 0 0 1 -4,4 H18 a4,4 0 0 1 -4,-4 V26 a4,4 0 0 1 4,-4 z" />
        <path
            android:fillColor="#5CA41B"
            android:pathData="M47,22 l11,11 h-8 a3,3 0 0 1 -3,-3 z" />
        <path
            android:fillColor="#C7FF70"
            android:pathData="M27,36 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0 z" />
    </group>
</vector>
