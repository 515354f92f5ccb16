import FolderDown from 'lucide-react-native/icons/folder-down';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExportFormat } from '../../../audio/audio-engine';
import { ActionRow } from '../../../components/ActionRow';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { strings } from '../../../i18n';
import type { MediaKind } from '../../../native/document-picker';
import type { ExportRequest } from '../../../projects/services';
import { useSession } from '../../editor/editor-context';

/** The first is the default. */
export const EXPORT_FORMATS: Record<MediaKind, ExportFormat[]> = {
  audio: ['m4a', 'wav'],
  video: ['mp4', 'm4a', 'wav'],
};

interface ExportChoicesProps {
  format: ExportFormat;
  onSelectFormat(format: ExportFormat): void;
  onExport(request: ExportRequest): void;
}

/** Photos accepts only video, so its row says what it will receive. */
function describePhotosExport(kind: MediaKind, format: ExportFormat): string {
  const { stillPicture, video, videoOnly } = strings.exportSheet.photos;
  if (kind === 'audio') {
    return stillPicture;
  }
  return format === 'mp4' ? video : videoOnly;
}

export function ExportChoices({
  format,
  onSelectFormat,
  onExport,
}: ExportChoicesProps): ReactElement {
  const { kind } = useSession().project;
  const text = strings.exportSheet;

  return (
    <View className="-mt-1 gap-2">
      <SegmentedControl
        label={text.format}
        values={EXPORT_FORMATS[kind]}
        selectedValue={format}
        getLabel={value => text.formats[value]}
        onSelect={onSelectFormat}
      />
      <Card>
        <ActionRow
          icon={Images}
          label={text.photos.label}
          description={describePhotosExport(kind, format)}
          onPress={() => onExport({ format: 'mp4', destination: 'photos' })}
        />
        <ActionRow
          icon={Share}
          {...text.share}
          onPress={() => onExport({ format, destination: 'share' })}
        />
        <ActionRow
          icon={FolderDown}
          {...text.files}
          onPress={() => onExport({ format, destination: 'files' })}
        />
      </Card>
    </View>
  );
}
