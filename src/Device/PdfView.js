import Pdf from 'react-native-pdf';

/** Shows the local PDF at uri. onPageChange receives { pageNumber, pageCount }, first on load. */
export const PdfView = ({ uri, style, onPageChange, onError }) => (
  <Pdf
    source={{ uri }}
    style={style}
    trustAllCerts={false}
    maxScale={8}
    onLoadComplete={pageCount => onPageChange?.({ pageNumber: 1, pageCount })}
    onPageChanged={(pageNumber, pageCount) =>
      onPageChange?.({ pageNumber, pageCount })
    }
    onError={onError}
  />
);
