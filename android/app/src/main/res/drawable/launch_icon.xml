<!-- The system draws the launch icon at 288 dp; the insets leave 96 dp for the logo. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_logo"
    android:inset="33.3%" />
