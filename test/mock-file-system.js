module.exports = {
    documentDirectory: "file:///documents/",
    cacheDirectory: "file:///cache/",
    FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
    copyAsync: jest.fn(),
    deleteAsync: jest.fn(),
    getInfoAsync: jest.fn(),
    makeDirectoryAsync: jest.fn(),
    moveAsync: jest.fn(),
    readAsStringAsync: jest.fn(),
    uploadAsync: jest.fn(),
    writeAsStringAsync: jest.fn(),
};
