// A browser can only buzz, which feels like an alert and not like a tap.

export function feelTap(): void {}

export function feelSuccess(): void {}
