<resources>
    <string name="app_name">Evenday</string>
    <!-- The paths of src/components/LogoMark.tsx, in a 72 by 72 viewport. -->
    <string name="logo_path" translatable="false">M25 36a11 11 0 0 1 22 0 M15 47c2.5 -3 5 -3 7.5 0s5 2.5 7.5 0s4.5 -1.5 7 0c1.5 0.8 3 0.5 5 0.5h15</string>
</resources>
