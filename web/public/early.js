// A browser reads its locale data at the first formatting, which is slow. Its threads share that data.
new Worker('/locales.js');
