<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path
        android:fillColor="@color/brand"
        android:pathData="M21 0h30a21 21 0 0 1 21 21v30a21 21 0 0 1 -21 21h-30a21 21 0 0 1 -21 -21v-30a21 21 0 0 1 21 -21z" />
    <group android:pivotX="36" android:pivotY="36" android:scaleX="1" android:scaleY="1">
        <path
            android:pathData="@string/logo_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
