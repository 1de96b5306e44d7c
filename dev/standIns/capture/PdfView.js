import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

const PAGE_STYLE = 'display: block; width: 100%; margin-bottom: 8px';
const SCROLLER_STYLE = { position: 'absolute', inset: 0, overflowY: 'auto' };

const loadDocument = uri => {
  // With the worker's module on window, PDF.js runs on the main thread and needs no worker URL.
  window.pdfjsWorker = require('pdfjs-dist/build/pdf.worker.min');
  const { getDocument } = require('pdfjs-dist/build/pdf.min');
  return getDocument({ url: uri, isEvalSupported: false });
};

const renderPage = async (page, width) => {
  const scale = (2 * width) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    style: PAGE_STYLE,
    role: 'img',
    ariaLabel: `Page ${page.pageNumber}`,
  });
  const canvasContext = canvas.getContext('2d');
  await page.render({ canvasContext, viewport }).promise;
  return canvas;
};

export const PdfView = ({ uri, style, onPageChange, onError }) => {
  const scrollerRef = useRef(null);
  const pageCountRef = useRef(0);

  const reportPage = () => {
    const { children, scrollTop, clientHeight } = scrollerRef.current;
    const pageIndex = [...children].findLastIndex(
      page => page.offsetTop <= scrollTop + clientHeight / 3,
    );
    onPageChange?.({
      pageNumber: Math.max(pageIndex, 0) + 1,
      pageCount: pageCountRef.current,
    });
  };
  const handleLoad = useEffectEvent(reportPage);
  const handleError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    const scroller = scrollerRef.current;
    const task = loadDocument(uri);
    const renderPages = async () => {
      const pdf = await task.promise;
      pageCountRef.current = pdf.numPages;
      handleLoad();
      for (let number = 1; number <= pdf.numPages; number += 1) {
        const page = await pdf.getPage(number);
        scroller.append(await renderPage(page, window.innerWidth));
      }
    };
    renderPages().catch(error => !task.destroyed && handleError(error));
    return () => {
      task.destroy();
      scroller.replaceChildren();
    };
  }, [uri]);

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        role="document"
        aria-label="PDF pages"
        tabIndex={0}
        style={SCROLLER_STYLE}
        onScroll={reportPage}
      />
    </View>
  );
};
