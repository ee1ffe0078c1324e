<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Prevents a dependency from merging network access into the release. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
