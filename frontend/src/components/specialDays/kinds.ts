export const KINDS = [
  { value: "anniversary", label: "Anniversary", icon: "heart" },
  { value: "birthday", label: "Birthday", icon: "gift" },
  { value: "custom", label: "Custom", icon: "star" },
] as const;
