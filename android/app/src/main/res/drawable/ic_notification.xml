<!-- The app's mark, filling the square. Android uses only its outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="76" android:viewportHeight="76">
    <group android:translateX="-16" android:translateY="-16">
        <path android:pathData="M82,54 a28,28 0 1 1 -15,-24.8 M42,52 l11,11 l29,-30"
            android:strokeColor="#FFFFFF" android:strokeWidth="8"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
