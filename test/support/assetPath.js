// Under Jest, a bundled font stands for its path on disk.
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
