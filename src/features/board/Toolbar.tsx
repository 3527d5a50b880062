import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout-styles';
import { Touchable } from '@/components/Touchable';
import { INK_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { useColors } from '@/hooks/use-theme';
import { traceCircle } from '@/lacrosse/field';
import { joinDetails } from '@/lib/text';

import type { InkName, Tool, ToolName } from './tools';
import type { BoardEditor } from './use-board-editor';

/** Outlines in a 24 × 24 box. The icon font has no glyphs for most of these tools. */
const TOOL_PATHS = {
  move: 'M12 3V21M3 12H21M9 6L12 3L15 6M9 18L12 21L15 18M6 9L3 12L6 15M18 9L21 12L18 15',
  arrow: 'M5 19L19 5M10 5H19V14',
  line: 'M5 19L19 5',
  curve: 'M4 20C4 10 10 7 20 7M16 3L20 7L16 11',
  dashed: 'M4 20L7 17M10.5 13.5L13.5 10.5M17 7L20 4',
  cone: 'M3 20H21M6 20L10.5 4H13.5L18 20M8 13H16',
  ball: traceCircle(12, 12, 6),
  token: `${traceCircle(10, 8, 4)}M3 20C3 13 17 13 17 20M19 7V13M16 10H22`,
  erase: 'M9 20L3 14L13 4L21 12L13 20ZM8 9L16 17M13 20H21',
  undo: 'M8 5L3 10L8 15M3 10H15C23 10 23 20 15 20H11',
  redo: 'M16 5L21 10L16 15M21 10H9C1 10 1 20 9 20H13',
  clear: 'M4 7H20M9 7V4H15V7M6 7L7 20H17L18 7M10 11V16M14 11V16',
  color: traceCircle(12, 12, 9),
};

const FIRST_ROW_TOOLS = ['move', 'arrow', 'line', 'curve', 'dashed', 'cone', 'ball'] as const;
const INK_NAMES = Object.keys(INK_COLORS) as InkName[];

interface ToolButtonProps {
  name: keyof typeof TOOL_PATHS;
  label?: string;
  fill?: string;
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function ToolButton({
  name,
  label,
  fill,
  isActive,
  disabled,
  onPress,
}: ToolButtonProps): ReactElement {
  const t = useTranslator();
  const colors = useColors();
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'radio'}
      aria-checked={isActive}
      aria-label={joinDetails(t(`board.tools.${name}`), label)}
      disabled={disabled}
      onPress={onPress}
      isRepeatable
      testID={`tool-${name}`}
      style={styles.button}
    >
      <View style={[styles.icon, isActive && { backgroundColor: colors.ink }]}>
        <Svg width={20} height={20} viewBox="0 0 24 24" aria-hidden>
          <Path
            d={TOOL_PATHS[name]}
            fill={fill ?? 'none'}
            stroke={isActive ? colors.onInk : colors.ink}
            strokeWidth={1.9}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText
        variant="caption"
        color={isActive ? 'ink' : 'inkMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {t(`board.tools.${name}`)}
      </AppText>
    </Touchable>
  );
}

interface ToolbarProps {
  activeTool: ToolName;
  ink: InkName;
  editor: BoardEditor;
  onSelectTool: (tool: Tool) => void;
  onSelectInk: (ink: InkName) => void;
  onOpenTokens: () => void;
}

export function Toolbar({
  activeTool,
  ink,
  editor,
  onSelectTool,
  onSelectInk,
  onOpenTokens,
}: ToolbarProps): ReactElement {
  const t = useTranslator();
  const selectTool = (name: ToolName): void =>
    onSelectTool({
      name,
      template: name === 'cone' || name === 'ball' ? { kind: name } : undefined,
    });
  const nextInk = INK_NAMES[(INK_NAMES.indexOf(ink) + 1) % INK_NAMES.length];
  return (
    <View style={layout.fill}>
      <View style={styles.row}>
        {FIRST_ROW_TOOLS.map((name) => (
          <ToolButton
            key={name}
            name={name}
            isActive={activeTool === name}
            onPress={() => selectTool(name)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <ToolButton name="token" isActive={activeTool === 'token'} onPress={onOpenTokens} />
        <ToolButton
          name="color"
          label={t(`colors.${ink}`)}
          fill={INK_COLORS[ink]}
          onPress={() => onSelectInk(nextInk)}
        />
        <ToolButton
          name="erase"
          isActive={activeTool === 'erase'}
          onPress={() => selectTool('erase')}
        />
        <ToolButton name="undo" disabled={!editor.canUndo} onPress={editor.undoAction} />
        <ToolButton name="redo" disabled={!editor.canRedo} onPress={editor.redoAction} />
        <ToolButton name="clear" onPress={() => editor.applyAction({ type: 'clear' })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', height: 46 },
  icon: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
