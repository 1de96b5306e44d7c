const ZIP_MIME = 'application/zip';

export const PDF_FORMAT = { suffix: '.pdf', mime: 'application/pdf' };

export const EXPORT_FORMATS = {
  excel: {
    label: 'Excel workbook',
    description: 'A sheet for each form and table',
    suffix: '.xlsx',
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  shapefile: {
    label: 'Shapefile',
    description: 'Zipped layers for ArcGIS',
    suffix: ' shapefile.zip',
    mime: ZIP_MIME,
  },
  geojson: {
    label: 'GeoJSON',
    description: 'For QGIS and web maps',
    suffix: '.geojson',
    mime: 'application/geo+json',
  },
  kml: {
    label: 'KML',
    description: 'For Google Earth',
    suffix: '.kml',
    mime: 'application/vnd.google-earth.kml+xml',
  },
  photos: {
    label: 'Photos',
    description: 'A zip of the full-size originals',
    suffix: ' photos.zip',
    mime: ZIP_MIME,
  },
};

/** Returns the { name, mime } under which a report or export is shared. */
export const describeSharedFile = ({ title, format, isConfidential }) => ({
  name: `${isConfidential ? 'CONFIDENTIAL ' : ''}${title}${format.suffix}`,
  mime: format.mime,
});
