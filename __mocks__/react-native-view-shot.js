// Jest draws nothing, so the "image" holds the words of the captured view, one to a line.
const wordsOf = (node) => (typeof node === 'string' ? [node] : node.children.flatMap(wordsOf));

async function captureRef(view) {
  const { screen } = require('@testing-library/react-native');
  const words = wordsOf(screen.getByTestId(view.props.testID));
  return Buffer.from(words.join('\n')).toString('base64');
}

module.exports = { captureRef: jest.fn(captureRef) };
