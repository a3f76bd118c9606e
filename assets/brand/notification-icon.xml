<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M3,4h10a1,1 0,0 1,1 1v10H1.5V5.5A1.5,1.5 0,0 1,3 4zM15.5,8H19l3.5,4v3h-7zM6,16a2.5,2.5 0,1 0,0 5a2.5,2.5 0,1 0,0 -5zM18,16a2.5,2.5 0,1 0,0 5a2.5,2.5 0,1 0,0 -5z" />
</vector>
