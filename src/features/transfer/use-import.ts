import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';

import { useTranslator } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { describeViolation } from '@/i18n/labels';
import { convertToViolation, RuleViolationError } from '@/lacrosse/rule-violation';
import type { FilesService } from '@/services';

import { assertFileSize } from './file-size';

interface Import<Result> {
  /** The translated cause of the last failure. */
  error: string | null;
  isReading: boolean;
  /** Opens the file picker and parses the chosen file. */
  pickFile: (parseBytes: (bytes: Uint8Array) => Promise<Result>) => void;
  runParser: (parse: () => Promise<Result>) => void;
}

async function pickBytes(files: FilesService, maxBytes: number): Promise<Uint8Array | null> {
  // Android providers disagree on MIME types, so every type is offered.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.length) return null;
  assertFileSize(assets[0].size ?? 0, maxBytes);
  const bytes = await files.readBytes(assets[0].uri);
  // Not every provider reports a size.
  assertFileSize(bytes.length, maxBytes);
  if (bytes.length === 0) throw new RuleViolationError('fileEmpty');
  return bytes;
}

/** Reads input for a preview. It writes nothing. */
export function useImport<Result>(
  maxBytes: number,
  onParsed: (result: Result) => void,
): Import<Result> {
  const t = useTranslator();
  const { files } = useServices();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (parse: () => Promise<Result | null>) => parse(),
    onSuccess: (result) => result !== null && onParsed(result),
  });
  const violation = error && convertToViolation(error, 'fileUnreadable');
  return {
    error: violation && describeViolation(t, violation.code, violation.details),
    isReading: isPending,
    pickFile: (parseBytes) =>
      mutate(() => pickBytes(files, maxBytes).then((bytes) => bytes && parseBytes(bytes))),
    runParser: (parse) => mutate(parse),
  };
}
