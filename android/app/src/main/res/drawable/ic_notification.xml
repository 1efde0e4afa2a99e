<!-- The journal in one colour, for the status bar and for themed icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8.5" android:translateY="-8">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M22,12h21a5,5 0 0 1 5,5v30a5,5 0 0 1 -5,5h-21a5,5 0 0 1 -5,-5v-30a5,5 0 0 1 5,-5zM33,12h9v18l-4.5,-4l-4.5,4zM23,35.5h19v3h-19zM23,42.5h13v3h-13z" />
    </group>
</vector>
