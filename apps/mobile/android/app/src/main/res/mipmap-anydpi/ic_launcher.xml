<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path android:fillColor="@color/icon_background" android:pathData="M36,2 a34,34 0 0 1 0,68 a34,34 0 0 1 0,-68 Z" />
    <group android:translateX="-18" android:translateY="-18">
        <path android:fillColor="@color/accent" android:pathData="@string/keyhole_path" />
    </group>
</vector>
