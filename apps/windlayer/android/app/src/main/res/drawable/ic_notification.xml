<!-- The foreground service's status bar icon. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="8" android:translateY="8">
        <path android:strokeColor="#FFFFFF" android:strokeWidth="6" android:pathData="M88,160l4,19M112,160l-4,19" />
        <path android:fillColor="#FFFFFF" android:pathData="M91,176h18q5,0 5,5v12q0,5 -5,5h-18q-5,0 -5,-5v-12q0,-5 5,-5z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M100,2C58,2 28,32 28,70c0,38 37,64 57,92h30c20,-28 57,-54 57,-92c0,-38 -30,-68 -72,-68zM100,2C81,2 66,38 66,80c0,32 14,60 25,82h18c11,-22 25,-50 25,-82c0,-42 -15,-78 -34,-78zM100,2c-7,0 -13,38 -13,80c0,32 4,60 9,80h8c5,-20 9,-48 9,-80c0,-42 -6,-80 -13,-80z" />
    </group>
</vector>
