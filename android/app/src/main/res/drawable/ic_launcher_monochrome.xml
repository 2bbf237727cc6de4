<?xml version="1.0" encoding="utf-8"?>
<!-- Themed icons use only the alpha channel, so a gap separates the folded corner. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#000000"
            android:pathData="M18,22 h27.5 v8 a4.5,4.5 0 0 0 4.5,4.5 h8 V46 a4,4 0 0 1 -4,4 H18 a4,4 0 0 1 -4,-4 V26 a4,4 0 0 1 4,-4 z M27,36 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0 z" />
        <path
            android:fillColor="#000000"
            android:pathData="M47,22 l11,11 h-8 a3,3 0 0 1 -3,-3 z" />
    </group>
</vector>
