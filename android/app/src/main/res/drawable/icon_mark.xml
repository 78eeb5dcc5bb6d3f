<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.68" android:scaleY="0.68">
        <path android:pathData="M82,54 a28,28 0 1 1 -15,-24.8 M42,52 l11,11 l29,-30"
            android:strokeColor="#FFFFFF" android:strokeWidth="8"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
