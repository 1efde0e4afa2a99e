<!-- The journal of web/icon.svg, inside the part of the icon that no launcher's mask cuts off. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="17.5" android:translateY="18">
        <path android:fillColor="#ffffff" android:pathData="M22,12h21a5,5 0 0 1 5,5v30a5,5 0 0 1 -5,5h-21a5,5 0 0 1 -5,-5v-30a5,5 0 0 1 5,-5z" />
        <path android:fillColor="#ffa500" android:pathData="M33,12h9v18l-4.5,-4l-4.5,4z" />
        <path android:pathData="M24,37h17M24,44h11" android:strokeColor="#0f5b5b" android:strokeLineCap="round" android:strokeWidth="3" />
    </group>
</vector>
