<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/mark_background" />
    <item
        android:width="270dp"
        android:height="270dp"
        android:drawable="@drawable/mark"
        android:gravity="center" />
</layer-list>
