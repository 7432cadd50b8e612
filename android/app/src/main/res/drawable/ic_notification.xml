<!-- Written by "npm run icons" from theme/mark.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="42"
    android:viewportHeight="42">
    <group android:translateX="-3" android:translateY="-3">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M6 19v-2a9 9 0 0 1 5.25-8.18V19zM12.75 8.29A9 9 0 0 1 15 8h18a9 9 0 0 1 2.25 0.29V19H29.5v-0.5a3 3 0 0 0-3-3h-5a3 3 0 0 0-3 3V19h-5.75zM42 19v-2a9 9 0 0 0-5.25-8.18V19zM6 20.5h5.25v13.95A8.5 8.5 0 0 1 6 32zM12.75 20.5h5.75V24a5.5 5.5 0 0 0 11 0v-3.5h5.75v13.95A8.5 8.5 0 0 1 30 32a8.5 8.5 0 0 1-12 0a8.5 8.5 0 0 1-5.25 2.45zM42 20.5h-5.25v13.95A8.5 8.5 0 0 0 42 32zM20 18.5a1.5 1.5 0 0 1 1.5-1.5h5a1.5 1.5 0 0 1 1.5 1.5V24a4 4 0 0 1-8 0zM23.25 22.4l-0.5 3.1h2.5l-0.5-3.1a1.75 1.75 0 1 0-1.5 0zM6 34.2a8.5 8.5 0 0 0 12 0a8.5 8.5 0 0 0 12 0a8.5 8.5 0 0 0 12 0v3.3a8.5 8.5 0 0 1-12 0a8.5 8.5 0 0 1-12 0a8.5 8.5 0 0 1-12 0z" />
    </group>
</vector>
