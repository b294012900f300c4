import React from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionBar} from './ActionBar';
import {DeferredMount} from './Deferred';
import {Header, HeaderTitle} from './Header';
import {PageContent} from './PageContent';

/** A pushed screen: a header with Back, scrolling content and optional `actions` above the keyboard. */
export function StackScreen({title, subtitle, actions, children}) {
  const insets = useSafeAreaInsets();
  return (
    // On Android, MainActivity resizes the content for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'ios'}
      style={styles.screen}>
      <Header>
        <HeaderTitle title={title} subtitle={subtitle} hasBackButton />
      </Header>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={!actions && {paddingBottom: insets.bottom}}>
        <PageContent>
          <DeferredMount>{children}</DeferredMount>
        </PageContent>
      </ScrollView>
      {actions && <ActionBar actions={actions} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
