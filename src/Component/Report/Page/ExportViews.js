import { Button } from '../../../Control/Button';
import { RowCard } from '../../../Control/Card';
import { EmptyState } from '../../../Control/EmptyState';
import { Footer } from '../../../Control/Footer';
import { RadioRow } from '../../../Control/RadioRow';
import { EXPORT_FORMATS } from '../../../Domain/Report/formats';
import { useCommand } from '../../../Hooks/useCommand';
import { reportEndpoints } from '../../../Redux/Endpoints/reportEndpoints';
import { formatBytes } from '../../../Utils/format';

export const ExportFormats = ({ value, onChange }) => (
  <RowCard role="radiogroup" aria-label="Format">
    {Object.entries(EXPORT_FORMATS).map(([format, { label, description }]) => (
      <RadioRow
        key={format}
        title={label}
        subtitle={description}
        isChecked={format === value}
        onPress={() => onChange(format)}
      />
    ))}
  </RowCard>
);

export const ExportResult = ({ file, onRestart }) => {
  const [shareExport, isSharing] = useCommand(reportEndpoints.shareExport);
  return (
    <>
      <EmptyState
        icon="file-check-outline"
        title="Your export is ready"
        message={`${file.name}\n${formatBytes(file.sizeBytes)}`}
      />
      <Footer>
        <Button
          label="Share"
          icon="export-variant"
          isBusy={isSharing}
          onPress={() => shareExport(file)}
        />
        <Button
          label="Choose another format"
          variant="text"
          onPress={onRestart}
        />
      </Footer>
    </>
  );
};
