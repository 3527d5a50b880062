import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Size } from '@/lib/geometry';
import { buildFileName } from '@/lib/text';
import type { OutgoingFile } from '@/services';

import { Button } from '../Button';
import { Callout } from '../Callout';
import { Deferred } from '../Deferred';
import { layout } from '../layout-styles';
import { SegmentedControl } from '../SegmentedControl';
import { SheetPage } from '../sheet';
import { IMAGE_SIZES, scaleSize, type ImageShape } from './capture';
import { CaptureStage } from './CaptureStage';
import { buildPrintDocument, PAPER_SIZES } from './print-document';

const SHAPES = Object.keys(IMAGE_SIZES) as ImageShape[];
const MAX_PREVIEW_WIDTH = 480;
/** About 275 dpi on Letter or A4. */
const PRINT_SCALE = 2;

type Destination = 'photos' | 'share' | 'print';

interface ExportPageProps {
  title: string;
  fileTitle: string;
  /** A poster comes in three shapes. A handout has one, and can be printed. */
  kind: 'poster' | 'handout';
  renderImage: (size: Size) => ReactNode;
}

export function ExportPage({ title, fileTitle, kind, renderImage }: ExportPageProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { photos, sharing, printing } = useServices();
  const paper = PAPER_SIZES[useLanguage()];
  const window = useWindowDimensions();
  const [shape, setShape] = useState<ImageShape>('standard');
  const [job, setJob] = useState<{ destination: Destination; pixelSize: Size } | null>(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const imageSize = IMAGE_SIZES[shape];
  const previewHeight = window.height * (isPermissionDenied ? 0.42 : 0.55);
  const previewWidth = Math.min(window.width - 2 * SPACE.xl, MAX_PREVIEW_WIDTH);
  const previewSize = scaleSize(
    imageSize,
    Math.min(previewWidth / imageSize.width, previewHeight / imageSize.height),
  );

  function startJob(destination: Destination): void {
    setJob({
      destination,
      pixelSize: scaleSize(imageSize, destination === 'print' ? PRINT_SCALE : 1),
    });
  }

  async function deliverImage(destination: Destination, content: string): Promise<void> {
    const file: OutgoingFile = {
      name: buildFileName(fileTitle, 'png'),
      mimeType: 'image/png',
      encoding: 'base64',
      content,
    };
    if (destination === 'share') return sharing.shareFile(file);
    if (destination === 'print')
      return printing.printHtml(buildPrintDocument(content, paper), paper);
    const result = await photos.saveImage(file);
    setIsPermissionDenied(result === 'denied');
    if (result === 'saved') showToast(t('export.savedToPhotos'));
  }

  const secondDestination = kind === 'poster' ? 'photos' : 'print';
  return (
    <>
      <SheetPage
        title={title}
        footer={
          <>
            <Button
              variant="secondary"
              icon={kind === 'poster' ? 'download-outline' : 'print-outline'}
              label={t(`export.${secondDestination}`)}
              disabled={job !== null}
              onPress={() => startJob(secondDestination)}
              testID={`export-${secondDestination}`}
            />
            <Button
              icon="share-outline"
              label={t('export.share')}
              disabled={job !== null}
              onPress={() => startJob('share')}
              testID="export-share"
            />
          </>
        }
      >
        <View
          accessible
          role="img"
          aria-label={t('export.preview')}
          style={[layout.center, { height: previewHeight }]}
        >
          <Deferred>
            <View aria-hidden style={styles.preview}>
              {renderImage(previewSize)}
            </View>
          </Deferred>
        </View>
        {kind === 'poster' && (
          <SegmentedControl
            label={t('export.shape')}
            options={SHAPES}
            value={shape}
            onChange={setShape}
            getLabel={(option) => t(`export.shapes.${option}`)}
            testID="export"
          />
        )}
        {isPermissionDenied && (
          <Callout message={t('export.permissionDenied')} testID="export-denied" />
        )}
      </SheetPage>
      {job && (
        <CaptureStage
          pixelSize={job.pixelSize}
          renderImage={renderImage}
          onCapture={(image) =>
            image
              .then((content) => deliverImage(job.destination, content))
              .catch(() => showToast(t('export.failed')))
              .finally(() => setJob(null))
          }
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    preview: {
      overflow: 'hidden',
      borderRadius: RADIUS.sm,
      borderWidth: 1,
      borderColor: colors.outline,
    },
  }),
);
