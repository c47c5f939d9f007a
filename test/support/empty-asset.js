// Metro resolves an asset to its numeric id.
module.exports = 1;
