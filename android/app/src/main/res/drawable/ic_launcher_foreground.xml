<?xml version="1.0" encoding="utf-8"?>
<!-- Scaled to the central 72 dp, which every launcher mask leaves visible. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:pivotX="36" android:pivotY="36" android:scaleX="0.667" android:scaleY="0.667">
        <path
            android:pathData="@string/logo_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
