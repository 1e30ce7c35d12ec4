<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="BaseAppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/accent</item>
        <item name="colorAccent">@color/accent</item>
        <!-- Visible until React renders its first frame. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/accent</item>
        <item name="android:navigationBarColor">@color/accent</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- AppCompat's default background can crash React Native's TextInput. -->
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />

</resources>
