<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/icon_background" />
        </shape>
    </item>
    <item android:drawable="@drawable/ic_jar" android:gravity="center" />
</layer-list>
