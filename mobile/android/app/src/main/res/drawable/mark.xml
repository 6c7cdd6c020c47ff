<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M30.5,54 a15,15 0 1,0 30,0 a15,15 0 1,0 -30,0 Z"
        android:strokeColor="@color/mark_lavender"
        android:strokeWidth="4.5" />
    <path
        android:pathData="M47.5,54 a15,15 0 1,0 30,0 a15,15 0 1,0 -30,0 Z"
        android:strokeColor="@color/mark_mint"
        android:strokeWidth="4.5" />
    <path
        android:pathData="M45.5,39 a15,15 0 0,1 15,15"
        android:strokeColor="@color/mark_lavender"
        android:strokeWidth="4.5" />
</vector>
