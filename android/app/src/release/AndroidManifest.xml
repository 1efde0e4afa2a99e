<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">

    <!-- Without this permission, nothing in the app can reach a network, whatever a library tries. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
