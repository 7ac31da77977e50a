import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { layout } from '../../constants/theme';

/** Centres the field being typed in. One that is taller than the page shows its end, where the typing is. */
function showFocusedField(scroll, content, pageHeight) {
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    content,
    (_left, top, _width, height) => {
      const spare = pageHeight - height;
      scroll.scrollTo({ y: Math.max(0, top - Math.min(spare, spare / 2)) });
    },
    // The field is on another page.
    () => {},
  );
}

/** A screen's scrolling column of cards. In a browser it takes focus, so that a keyboard can scroll it. */
export function Page({ style, ref, ...props }) {
  const scroll = useRef(null);
  const content = useRef(null);
  const pageHeight = useRef(0);
  useImperativeHandle(ref, () => scroll.current);

  // The keyboard shrinks the page, and typing grows a comment. A phone leaves the field where it was.
  const keepFieldInView = () => showFocusedField(scroll.current, content.current, pageHeight.current);
  function onLayout({ nativeEvent }) {
    pageHeight.current = nativeEvent.layout.height;
    keepFieldInView();
  }

  return (
    <ScrollView
      ref={scroll}
      {...(Platform.OS === 'web'
        ? { tabIndex: 0 }
        : { innerViewRef: content, onLayout, onContentSizeChange: keepFieldInView })}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={style ?? layout.page}
      {...props}
    />
  );
}
