.page {
  max-width: 1320px;
  margin: auto;
  padding: 28px 24px 64px;
}
.page > header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.page > header .grow {
  flex-basis: 320px;
}
.layout {
  display: grid;
  grid-template-columns: 320px minmax(0, 1fr);
  gap: 0 24px;
}
.panels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  gap: 0 24px;
}
#acceptance-checks .avatar {
  width: 30px;
  height: 30px;
}
.panels div.row,
.row .inline {
  flex-wrap: wrap;
  gap: 8px;
}
.panels .row > .grow {
  flex-basis: 180px;
}
.row .button {
  min-height: 36px;
  padding: 0 14px;
  font-size: 13px;
}
.divided {
  border-top: 1px solid var(--divider);
}
.fields {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  align-items: end;
  gap: 12px 8px;
  padding: 16px;
}
.span-two {
  grid-column: span 2;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
.chip {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--accent-container);
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
}
.chip.sent,
.expected {
  background: var(--success-container);
  color: var(--success);
}
.chip.failed,
#status.failed {
  background: var(--danger-container);
  color: var(--danger);
}
.expected {
  padding: 10px 14px;
  border-radius: 14px;
  font-weight: 600;
}
ol {
  margin: 12px 0;
  padding-left: 24px;
  line-height: 1.7;
}
details {
  padding: 10px 16px;
}
details + details {
  border-top: 1px solid var(--divider);
}
summary {
  cursor: pointer;
}
pre {
  margin: 8px 0 4px;
  padding: 12px;
  border-radius: 12px;
  background: var(--surface-variant);
  font-size: 12px;
  white-space: pre-wrap;
}
#status {
  position: fixed;
  bottom: 20px;
  left: 50%;
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--text);
  color: var(--background);
  font-weight: 600;
  translate: -50%;
}
#status:empty {
  display: none;
}
@media (max-width: 760px) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }
}
