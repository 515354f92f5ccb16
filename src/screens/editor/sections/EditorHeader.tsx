import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { Chip } from '../components/Chip';
import { useSession, useSessionState } from '../editor-context';
import { useEditorNavigation } from '../routes';

interface EditorHeaderProps {
  title: string;
  /** Replaces the save status below the title. */
  detail?: string;
  /** Further actions, before Undo. */
  children?: ReactNode;
}

export function EditorHeader({ title, detail, children }: EditorHeaderProps): ReactElement {
  const navigation = useEditorNavigation();
  const { undo, redo, saveNow } = useSession();
  const canUndo = useSessionState(state => state.canUndo);
  const canRedo = useSessionState(state => state.canRedo);
  const hasSaveFailed = useSessionState(state => state.saveStatus === 'failed');
  const text = strings.editor;

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={<Subtitle detail={detail} />}
        onBack={navigation.goBack}
      >
        {children}
        <IconButton icon={Undo} label={text.undo} isDisabled={!canUndo} onPress={undo} />
        <IconButton icon={Redo} label={text.redo} isDisabled={!canRedo} onPress={redo} />
        <Chip
          isHighlighted
          role="button"
          label={text.export}
          onPress={() => navigation.navigate('Export')}
        />
      </ScreenHeader>
      {hasSaveFailed && (
        <Banner tone="error" className="mx-4 mb-2" {...text.saveFailed}>
          <Chip isHighlighted role="button" label={strings.common.tryAgain} onPress={saveNow} />
        </Banner>
      )}
    </>
  );
}

function Subtitle({ detail }: Pick<EditorHeaderProps, 'detail'>): ReactElement {
  const saveStatus = useSessionState(state => state.saveStatus);
  return (
    <Text variant="caption" color="muted" numberOfLines={1}>
      {detail ?? strings.editor.saveStatuses[saveStatus]}
    </Text>
  );
}
