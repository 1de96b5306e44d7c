import { render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const renderPdf = props => {
  render(<PdfView uri="file:///documents/a.pdf" {...props} />);
  return screen.root.props;
};

test('reports the first page when the PDF has loaded', () => {
  const onPageChange = jest.fn();

  renderPdf({ onPageChange }).onLoadComplete(12, '/documents/a.pdf');

  expect(onPageChange).toHaveBeenCalledWith({ pageNumber: 1, pageCount: 12 });
});

test('reports a PDF that the library cannot open', () => {
  const onError = jest.fn();
  const error = new Error('Password required or incorrect password.');

  renderPdf({ onError }).onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
