import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { areAnchorsEqual, type NodeAnchor } from '../../engine/nodeAnchor';
import type { ChildLimit, TreeExpansion } from '../../engine/tree/treeExpansion';
import type { RevealedNode } from '../../engine/tree/treeService';
import { documentReloaded, documentReplaced, editApplied } from '../document/documentSlice';

/** A longer document opens with only its root expanded. */
const MAX_EXPANDED_TEXT_LENGTH = 20_000;

interface TreeState {
  readonly expansion: TreeExpansion;
  /** The highlighted node, which the node menu and its sheets act on. */
  readonly selectedNode: NodeAnchor | null;
  /** A new object asks the list to scroll. */
  readonly scrollRequest: { readonly rowIndex: number } | null;
}

function createState(mode: TreeExpansion['mode']): TreeState {
  return {
    expansion: { mode, toggled: [], childLimits: [] },
    selectedNode: null,
    scrollRequest: null,
  };
}

export const treeSlice = createSlice({
  name: 'tree',
  initialState: createState('branches'),
  reducers: {
    expansionReset: (_state, { payload }: PayloadAction<'all' | 'none'>) => ({
      ...createState(payload),
      scrollRequest: { rowIndex: 0 },
    }),
    nodeToggled({ expansion }, { payload }: PayloadAction<NodeAnchor>) {
      const index = expansion.toggled.findIndex(anchor => areAnchorsEqual(anchor, payload));
      if (index < 0) expansion.toggled.push(payload);
      else expansion.toggled.splice(index, 1);
    },
    childLimitRaised({ expansion }, { payload }: PayloadAction<ChildLimit>) {
      expansion.childLimits = [
        ...expansion.childLimits.filter(entry => !areAnchorsEqual(entry, payload)),
        payload,
      ];
    },
    nodeSelected(state, { payload }: PayloadAction<NodeAnchor>) {
      state.selectedNode = payload;
    },
    nodeRevealed: (_state, { payload }: PayloadAction<RevealedNode & { anchor: NodeAnchor }>) => ({
      expansion: payload.expansion,
      selectedNode: payload.anchor,
      scrollRequest: { rowIndex: payload.rowIndex },
    }),
  },
  extraReducers: builder => {
    builder
      .addCase(editApplied, (draft, { payload: edit }) => {
        const { expansion, selectedNode, scrollRequest } = original(draft);
        return {
          expansion: {
            mode: expansion.mode,
            toggled: expansion.toggled.flatMap(anchor => edit.mapAnchor(anchor) ?? []),
            childLimits: expansion.childLimits.flatMap(entry => edit.mapAnchor(entry) ?? []),
          },
          selectedNode: edit.mapAnchor(selectedNode),
          scrollRequest,
        };
      })
      .addCase(documentReloaded, state => createState(state.expansion.mode))
      .addCase(documentReplaced, (_state, { payload }) =>
        createState(payload.text.length > MAX_EXPANDED_TEXT_LENGTH ? 'root' : 'branches'),
      );
  },
});

export const { expansionReset, nodeToggled, childLimitRaised, nodeSelected, nodeRevealed } =
  treeSlice.actions;
