import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow, Sheet } from '@/components/ui';
import { REFUSAL_MESSAGES } from '@/utils/documents/refusals';
import type { EditorSectionProps, EditorSheetProps } from './sheetTypes';
import { useEditorActions } from './useEditorActions';

export const ActionsSheet = ({ onClose, ...props }: EditorSectionProps & EditorSheetProps): ReactNode => {
	const actions = useEditorActions(props);

	return (
		<Sheet title={props.document.number} onClose={onClose}>
			<View>
				{actions.map(({ label, icon, destructive, refusal, onPress }) => (
					<MenuRow
						key={label}
						label={label}
						icon={icon}
						destructive={destructive}
						disabled={refusal !== null}
						detail={refusal ? REFUSAL_MESSAGES[refusal] : undefined}
						onPress={() => {
							onClose();
							return onPress();
						}}
					/>
				))}
			</View>
		</Sheet>
	);
};
