// Metro turns an asset into its number in the asset registry.
module.exports = 1;
