<?xml version="1.0" encoding="utf-8"?>
<!--
    Sounds are looked up by name, so the resource shrinker sees no reference to
    them. React Native generates its own raw/keep.xml, hence this file name.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/beep_early,@raw/beep_minute,@raw/beep_on_time,@raw/headset_keep_alive" />
