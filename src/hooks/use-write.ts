import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { Session, WriteContext } from '@/db/connection';
import { i18n } from '@/i18n';
import { describeViolation } from '@/i18n/labels';
import { RuleViolationError } from '@/lacrosse/rule-violation';

import { invalidateTopics, useDatabase, type Topic } from './use-database';
import { addFailedWrite, removeFailedWrite, showToast, type FailedWrite } from './use-notices';

interface WriteCallbacks<Result> {
  /** Runs after the commit, which may follow a retry. */
  onSuccess?: (result: Result) => void;
  /** Replaces the default toast. */
  onViolation?: (violation: RuleViolationError) => void;
}

export type Write<Input = void, Result = void> = (
  input: Input,
  callbacks?: WriteCallbacks<Result>,
) => void;

/**
 * - `submit`: ignores a double tap. A failed attempt lasts until the next one or until unmount.
 * - `replace`: a `submit` that replaces all data, through `writeInBulk`.
 * - `autosave`: each call carries the whole state, so it supersedes a failed attempt.
 * - `append`: each call is independent, so every failed attempt is kept for the retry.
 */
type WritePolicy = 'submit' | 'replace' | 'autosave' | 'append';

export function showViolation({ code, details }: RuleViolationError): void {
  showToast(describeViolation(i18n.t, code, details));
}

/** The path of every write: one transaction, then an invalidation, or the retry notice. */
export function useWrite<Input = void, Result = void>(
  changedTopics: readonly Topic[],
  operation: (session: Session, input: Input, context: WriteContext) => Promise<Result>,
  policy: WritePolicy = 'submit',
): Write<Input, Result> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isRunningRef = useRef(false);
  const failedWriteRef = useRef<FailedWrite | null>(null);
  const isSubmit = policy === 'submit' || policy === 'replace';
  const runTransaction = policy === 'replace' ? database.writeInBulk : database.write;

  useEffect(
    () => () => {
      if (isSubmit && failedWriteRef.current) removeFailedWrite(failedWriteRef.current);
    },
    [isSubmit],
  );

  return (input, callbacks) => {
    if (isSubmit && (isRunningRef.current || !navigation.isFocused())) return;
    if (policy !== 'append' && failedWriteRef.current) removeFailedWrite(failedWriteRef.current);
    const context: WriteContext = { id: randomUUID(), now: new Date() };

    async function handleCommit(result: Result): Promise<void> {
      await invalidateTopics(queryClient, changedTopics);
      isRunningRef.current = false;
      callbacks?.onSuccess?.(result);
    }

    function handleError(error: unknown, retry: FailedWrite['retry']): void {
      isRunningRef.current = false;
      if (error instanceof RuleViolationError)
        return (callbacks?.onViolation ?? showViolation)(error);
      console.warn(
        'Database write failed',
        error instanceof Error ? (error.cause ?? error) : error,
      );
      failedWriteRef.current = { retry };
      addFailedWrite(failedWriteRef.current);
    }

    function attemptWrite(): Promise<void> {
      isRunningRef.current = true;
      return runTransaction((session) => operation(session, input, context)).then(
        handleCommit,
        (error) => handleError(error, attemptWrite),
      );
    }

    void attemptWrite();
  };
}

/** An autosave that first puts its value in the cache, where it paints at once and outlives a failure. */
export function useOptimisticWrite<Value>(
  queryKey: QueryKey,
  changedTopic: Topic,
  operation: (session: Session, value: Value, context: WriteContext) => Promise<void>,
): (value: Value) => void {
  const queryClient = useQueryClient();
  const write = useWrite([changedTopic], operation, 'autosave');
  return (value) => {
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, value);
    write(value);
  };
}
