import { Component, type PropsWithChildren, type ReactNode } from "react"

/** Renders `fallback` after a descendant throws, until the boundary is remounted. */
export class ErrorBoundary extends Component<PropsWithChildren<{ fallback: ReactNode }>> {
  override state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  override render() {
    return this.state.hasError ? this.props.fallback : this.props.children
  }
}
