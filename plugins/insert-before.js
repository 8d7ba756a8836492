/** Returns `contents` with `source` in front of `anchor`, unless an earlier prebuild has put it there. */
exports.insertBefore = function insertBefore(contents, anchor, source) {
    if (!contents.includes(anchor)) {
        throw new Error(`The native template does not contain the anchor line: ${anchor.trim()}`);
    }
    return contents.includes(source) ? contents : contents.replace(anchor, source + anchor);
};
