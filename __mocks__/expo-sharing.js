module.exports = { shareAsync: jest.fn(async () => {}) };
