<!-- artwork/balloon.svg inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="380"
    android:viewportHeight="380">
    <group android:translateX="90" android:translateY="90">
        <path android:strokeColor="#08243D" android:strokeWidth="3" android:pathData="M88,160l4,19M112,160l-4,19" />
        <path android:fillColor="#08243D" android:pathData="M91,176h18q5,0 5,5v12q0,5 -5,5h-18q-5,0 -5,-5v-12q0,-5 5,-5z" />
        <path android:fillColor="#08243D" android:pathData="M100,2C58,2 28,32 28,70c0,38 37,64 57,92h30c20,-28 57,-54 57,-92c0,-38 -30,-68 -72,-68z" />
        <path android:fillColor="#FF9F1C" android:pathData="M100,2C68,2 43,38 43,80c0,32 27,58 43,82h28c16,-24 43,-50 43,-82c0,-42 -25,-78 -57,-78z" />
        <path android:fillColor="#FFFFFF" android:pathData="M100,2C81,2 66,38 66,80c0,32 14,60 25,82h18c11,-22 25,-50 25,-82c0,-42 -15,-78 -34,-78z" />
        <path android:fillColor="#08243D" android:pathData="M100,2c-7,0 -13,38 -13,80c0,32 4,60 9,80h8c5,-20 9,-48 9,-80c0,-42 -6,-80 -13,-80z" />
    </group>
</vector>
