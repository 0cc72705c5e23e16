<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:pivotX="36" android:pivotY="36" android:scaleX="1.4" android:scaleY="1.4">
        <path
            android:pathData="@string/logo_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.4" />
    </group>
</vector>
