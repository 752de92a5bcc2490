import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';
import { useKeyboardShown } from '@/hooks/ui/useKeyboardShown';
import { FOCUSABLE_SCROLL_VIEW, KEYBOARD_SCROLLING } from './KeyboardFrame';

/** Leaves room for the label above an input and the error below it. */
const INPUT_MARGIN = 32;

interface FormScrollViewProps extends Pick<ScrollViewProps, 'className' | 'contentContainerClassName' | 'children'> {
	ref?: Ref<ScrollView>;
}

/** A scroll view that keeps the focused input visible when the keyboard shrinks it. iOS does not do that by itself. */
export const FormScrollView = ({
	ref,
	className,
	contentContainerClassName,
	children,
}: FormScrollViewProps): ReactNode => {
	const scrollView = useRef<ScrollView>(null);
	const content = useRef<View>(null);
	const scrollOffset = useRef(0);
	const [viewportHeight, setViewportHeight] = useState(0);
	const [hasFocusWithin, setHasFocusWithin] = useState(false);
	const isKeyboardShown = useKeyboardShown();
	useImperativeHandle(ref, () => scrollView.current as ScrollView, []);

	useEffect(() => {
		if (!isKeyboardShown || !hasFocusWithin || !content.current) return;
		TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
			const minOffset = Math.min(top + height + INPUT_MARGIN - viewportHeight, top - INPUT_MARGIN);
			if (scrollOffset.current < minOffset) scrollView.current?.scrollTo({ y: minOffset });
		});
	}, [isKeyboardShown, hasFocusWithin, viewportHeight]);

	return (
		<ScrollView
			{...KEYBOARD_SCROLLING}
			{...FOCUSABLE_SCROLL_VIEW}
			ref={scrollView}
			className={className}
			scrollEventThrottle={32}
			onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
			onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
			<View
				ref={content}
				collapsable={false}
				className={contentContainerClassName}
				onFocus={() => setHasFocusWithin(true)}
				onBlur={() => setHasFocusWithin(false)}>
				{children}
			</View>
		</ScrollView>
	);
};
