import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '@/shared/api';
import { BottomBar, IconButton } from '@/shared/ui';

import { useComposer } from '../../model/use-composer';
import { AttachmentSheets } from './AttachmentSheets';
import { ComposerInput } from './ComposerInput';
import { PastePreview } from './PastePreview';

export function Composer({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const { draft, pastedList, changeDraft, pasteClipboard, keepPasteAsText, sendDraft } =
    useComposer(chat.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <BottomBar>
      {pastedList ? (
        <PastePreview
          list={pastedList}
          onSend={() => void sendDraft()}
          onKeepAsText={keepPasteAsText}
        />
      ) : (
        <ComposerInput
          text={draft}
          onChangeText={changeDraft}
          submitAction={{
            icon: ArrowUp,
            label: t('composer.send'),
            onPress: () => void sendDraft(),
          }}
          leading={
            <IconButton
              icon={Plus}
              color="primary"
              label={t('composer.attach')}
              onPress={() => setIsMenuOpen(true)}
            />
          }
          trailing={
            draft === '' && (
              <IconButton
                icon={ClipboardPaste}
                color="foreground-muted"
                label={t('composer.paste')}
                onPress={() => void pasteClipboard()}
              />
            )
          }
        />
      )}
      <AttachmentSheets
        chat={chat}
        isMenuOpen={isMenuOpen}
        onCloseMenu={() => setIsMenuOpen(false)}
      />
    </BottomBar>
  );
}
