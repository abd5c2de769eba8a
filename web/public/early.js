// A browser reads its locale data at the first formatting, which is slow. This does it while the app downloads.
(0).toLocaleString();
new Date().toLocaleString();
