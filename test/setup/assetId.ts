/** What Metro resolves an asset import to. */
export default 1;
