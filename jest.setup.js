const fc = require('fast-check');

fc.configureGlobal({ seed: 20270110 });
