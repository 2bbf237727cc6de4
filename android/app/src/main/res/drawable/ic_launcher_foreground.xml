<?xml version="1.0" encoding="utf-8"?>
<!-- The bill of src/assets/logo.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="18"
        android:translateY="18">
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
