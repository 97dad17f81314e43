<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M6,5V3h3a3,2 0,0 1,6 0h3v2zM6,19v2h3a3,2 0,0 0,6 0h3v-2zM7,6h6l-6,3.5zM7,12l10,-6v3.5l-10,6zM7,18l10,-6v3.5l-4,2.5z" />
</vector>
