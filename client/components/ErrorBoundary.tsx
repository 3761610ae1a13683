import { Component, type ReactNode } from "react";

import { reportError } from "@/lib/crashReports";
import { i18n } from "@/lib/i18n";
import { navigationRef } from "@/navigation/navigationRef";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error) {
    reportError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-triangle"
        tone="error"
        title={i18n.t("common.crash.title")}
        message={i18n.t("common.crash.message")}
        action={{ label: i18n.t("common.retry"), onPress: () => this.setState({ hasCrashed: false }) }}
      >
        {navigationRef.isReady() && navigationRef.canGoBack() && (
          <Button label={i18n.t("common.back")} variant="secondary" onPress={navigationRef.goBack} />
        )}
      </EmptyState>
    );
  }
}
